import { useOffice } from '../../catalog/hooks/useOffice';
import { useRegions } from '../../profile/hooks/useRegions';
import { isOfficeConfigured } from '../utils/officeValues';
import { useStaff } from './useStaff';

/** The steps that open a new office, or none until their data loads. The operator's step has no `routeName`. */
export function useSetupSteps() {
  const office = useOffice().data;
  const staff = useStaff().data;
  const districts = useRegions().data;
  if (!office || !staff || !districts) return [];
  return [
    {
      name: 'office',
      isDone: isOfficeConfigured(office),
      routeName: 'OfficeDetails',
    },
    { name: 'staff', isDone: staff.length > 1, routeName: 'AddStaffMember' },
    { name: 'regions', isDone: districts.length > 0 },
  ];
}
