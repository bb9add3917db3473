export { IconNote as ActivityFact } from "@/components/ui/IconNote";
