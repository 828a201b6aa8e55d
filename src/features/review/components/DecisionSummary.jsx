import { Card, Chip, Row } from '../../../components';
import { joinWithDots } from '../../../utils/format';
import { DocumentSummary } from '../../applications/components/DocumentSummary';
import { getShortTypeName } from '../../applications/utils/getShortTypeName';
import { buildFlagChips } from '../../queue/utils/queueChips';

/** Names the application that a sheet decides, and repeats its flags. */
export function DecisionSummary({ application }) {
  const { applicant, autoCheck, documentType, reference } = application;
  const flagChips = buildFlagChips(autoCheck, documentType.code);
  return (
    <Card>
      <DocumentSummary
        code={documentType.code}
        title={applicant?.fullName}
        subtitle={joinWithDots(
          reference,
          getShortTypeName(documentType.name, documentType.code),
        )}
      />
      {flagChips.length > 0 && (
        <Row wrap gap="sm" rowGap="xs">
          {flagChips.map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </Row>
      )}
    </Card>
  );
}
