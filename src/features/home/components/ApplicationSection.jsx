import { FadeIn, SectionLabel } from '../../../components';
import { ApplicationCard } from '../../applications/components/ApplicationCard';
import { useOpenApplication } from '../../applications/hooks/useOpenApplication';

/** Renders nothing when `applications` is empty. */
export function ApplicationSection({ title, applications }) {
  const openApplication = useOpenApplication();
  if (applications.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {applications.map(application => (
        <FadeIn key={application.id}>
          <ApplicationCard
            application={application}
            subtitle={application.childName || application.reference}
            onPress={() => openApplication(application)}
          />
        </FadeIn>
      ))}
    </>
  );
}
