import { useOfficeStatus } from '../../report/hooks/useOfficeStatus';
import { isOfficeConfigured } from '../utils/officeValues';

/** The steps that open a new office, or none until their data loads. The operator's step has no `routeName`. */
export function useSetupSteps(office) {
  const status = useOfficeStatus().data;
  if (!office || !status) return [];
  return [
    {
      name: 'office',
      isDone: isOfficeConfigured(office),
      routeName: 'OfficeDetails',
    },
    {
      name: 'staff',
      isDone: status.staffCount > 1,
      routeName: 'AddStaffMember',
    },
    { name: 'regions', isDone: status.villageCount > 0 },
  ];
}
