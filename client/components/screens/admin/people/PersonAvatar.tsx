import { Avatar } from "@/components/ui/Avatar";
import { PUPIL_TONES } from "@/theme/tones";

/** The colour follows the id, so a person has the same one on every screen. */
export function PersonAvatar({ person }: { person: { id: string; fullName: string } }) {
  const tone = PUPIL_TONES[person.id.charCodeAt(0) % PUPIL_TONES.length];
  return <Avatar name={person.fullName} tone={tone} />;
}
