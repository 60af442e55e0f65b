// The icon of each answer.
import type { IconName } from '@/components/ui/Icon';
import type { Goal, Status, Workplace } from '@/lib/model/choices';

export const GOAL_ICONS: Record<Goal, IconName> = {
  jobChange: 'swap-horizontal-outline',
  returnToWork: 'return-down-back-outline',
  certRenewal: 'ribbon-outline',
  licenseProcedure: 'id-card-outline',
};

export const STATUS_ICONS: Record<Status, IconName> = {
  employed: 'briefcase-outline',
  onLeave: 'pause-circle-outline',
  notWorking: 'leaf-outline',
  student: 'school-outline',
};

export const WORKPLACE_ICONS: Record<Workplace, IconName> = {
  hospital: 'business-outline',
  clinic: 'medkit-outline',
  careFacility: 'people-outline',
  homeVisit: 'bicycle-outline',
  other: 'ellipsis-horizontal-circle-outline',
};
