import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { FormSelectInput } from "@/components/ui/FormChoiceInputs";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { useAdminPupilQuery, useSavePupilMutation } from "@/hooks/adminPupils";
import { useSchoolOptions, useYearGroupOptions } from "@/hooks/schools";
import { optionalTextSchema, requiredChoiceSchema, requiredTextSchema } from "@/utils/forms";

import { FormOptionsLoader } from "../common/FormOptionsLoader";
import { MissingSchoolsBanner } from "../common/MissingSchoolsBanner";
import { RecordLoader } from "../common/RecordLoader";

const pupilSchema = z.object({
  fullName: requiredTextSchema,
  schoolId: requiredChoiceSchema,
  yearGroup: requiredChoiceSchema,
  externalId: optionalTextSchema,
});

export function NewPupilScreen() {
  return <PupilForm parentId={useLocalSearchParams<{ parentId?: string }>().parentId} />;
}

export function EditPupilScreen() {
  const { t } = useTranslation();
  const pupilQuery = useAdminPupilQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t("adminPeople.pupils.edit")} query={pupilQuery}>
      {(pupil) => <PupilForm pupil={pupil} />}
    </RecordLoader>
  );
}

function PupilForm({ pupil, parentId }: { pupil?: Schema<"AdminPupil">; parentId?: string }) {
  const { t } = useTranslation();
  const savePupil = useSavePupilMutation({ id: pupil?.id, parentId });
  const schoolOptions = useSchoolOptions();
  const yearGroupOptions = useYearGroupOptions();
  const form = useForm({
    resolver: zodResolver(pupilSchema),
    defaultValues: {
      fullName: pupil?.fullName ?? "",
      schoolId: pupil?.schoolId ?? "",
      yearGroup: pupil?.yearGroup ?? "",
      externalId: pupil?.externalId ?? "",
    },
  });
  const { control } = form;
  const schoolId = useWatch({ control, name: "schoolId" });
  const title = t(pupil ? "adminPeople.pupils.edit" : "adminPeople.pupils.new");
  return (
    <FormOptionsLoader title={title}>
      <FormScreen
        title={title}
        form={form}
        submitLabel={t("adminPeople.pupils.save")}
        successMessage={t("adminPeople.pupils.saved")}
        onSubmit={savePupil.mutateAsync}
        onSaved={pupil || parentId ? undefined : ({ id }) => router.replace(`/admin/pupils/${id}`)}
      >
        <MissingSchoolsBanner />
        <FormTextInput
          control={control}
          name="fullName"
          label={t("adminPeople.fullName")}
          autoCapitalize="words"
        />
        <FormSelectInput
          control={control}
          name="schoolId"
          label={t("adminSettings.school")}
          options={schoolOptions}
        />
        {pupil && schoolId !== pupil.schoolId && (
          <Banner tone="warning" message={t("adminPeople.pupils.schoolChangeWarning")} />
        )}
        <FormSelectInput
          control={control}
          name="yearGroup"
          label={t("adminSettings.yearGroup")}
          options={yearGroupOptions}
        />
        <FormTextInput
          control={control}
          name="externalId"
          label={t("adminPeople.pupils.externalIdOptional")}
          hint={t("adminPeople.pupils.externalIdHint")}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={100}
        />
      </FormScreen>
    </FormOptionsLoader>
  );
}
