import { Card, Timeline } from '../../../components';
import { useProfile } from '../../profile/hooks/useProfile';
import { buildHistorySteps, buildResidentSteps } from '../utils/timelineSteps';

/** A Card with the application's history. A resident also sees the remaining steps. */
export function ApplicationTimeline({ application }) {
  const isResident = useProfile().data.role === 'resident';
  const buildSteps = isResident ? buildResidentSteps : buildHistorySteps;
  return (
    <Card>
      <Timeline steps={buildSteps(application)} />
    </Card>
  );
}
