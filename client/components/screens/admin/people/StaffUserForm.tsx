import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { FormSelectInput } from "@/components/ui/FormChoiceInputs";
import { FormScreen } from "@/components/ui/FormScreen";
import { useSaveStaffUserMutation } from "@/hooks/adminAccounts";
import { useSchoolOptions } from "@/hooks/schools";
import { emailSchema, requiredTextSchema, translateError } from "@/utils/forms";

import { FormOptionsLoader } from "../common/FormOptionsLoader";
import { MissingSchoolsBanner } from "../common/MissingSchoolsBanner";
import { IdentityInputs } from "./IdentityInputs";

const STAFF_ROLES = ["shop", "admin"] as const;

const staffUserSchema = z
  .object({
    fullName: requiredTextSchema,
    email: emailSchema,
    role: z.enum(STAFF_ROLES),
    schoolId: z.string(),
  })
  .refine(({ role, schoolId }) => role === "admin" || schoolId !== "", {
    path: ["schoolId"],
    ...translateError("common.validation.required"),
  })
  .transform((values) => ({
    ...values,
    schoolId: values.role === "shop" ? values.schoolId : undefined,
  }));

export function StaffUserForm({ staffUser }: { staffUser?: Schema<"AdminAccount"> }) {
  const { t } = useTranslation();
  const saveStaffUser = useSaveStaffUserMutation(staffUser?.id);
  const schoolOptions = useSchoolOptions();
  const initialRole: Schema<"StaffRole"> = staffUser?.role === "admin" ? "admin" : "shop";
  const form = useForm({
    resolver: zodResolver(staffUserSchema),
    defaultValues: {
      fullName: staffUser?.fullName ?? "",
      email: staffUser?.email ?? "",
      role: initialRole,
      schoolId: staffUser?.schoolId ?? "",
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: "role" });
  const title = t(staffUser ? "adminPeople.editAccount" : "adminPeople.staff.new");
  return (
    <FormOptionsLoader title={title}>
      <FormScreen
        title={title}
        form={form}
        submitLabel={t(staffUser ? "common.save" : "adminPeople.saveAndInvite")}
        successMessage={t(staffUser ? "common.saved" : "adminPeople.savedAndInvited")}
        onSubmit={saveStaffUser.mutateAsync}
      >
        <IdentityInputs control={control} isNew={!staffUser} />
        <FormSelectInput
          control={control}
          name="role"
          label={t("adminPeople.staff.role")}
          hint={t(`adminPeople.staff.roleHints.${role}`)}
          options={STAFF_ROLES.map((value) => ({
            value,
            label: t(`adminPeople.roles.${value}`),
            subtitle: t(`adminPeople.staff.roleHints.${value}`),
          }))}
        />
        {role === "shop" && (
          <>
            <FormSelectInput
              control={control}
              name="schoolId"
              label={t("adminSettings.school")}
              options={schoolOptions}
            />
            <MissingSchoolsBanner />
          </>
        )}
      </FormScreen>
    </FormOptionsLoader>
  );
}
