import { buildDocumentType } from '../../../../testkit/factories';
import { buildNewType, buildTypeInput, getTypeValues } from './typeValues';

test('a new type starts with the reason-specific attachments that every type has', () => {
  const identityCard = buildDocumentType();
  const [familyCard, policeReport] = identityCard.requiredAttachments;
  const birthNotice = { kind: 'birthNotice', reasons: ['new'] };
  const birthCertificate = buildDocumentType({
    requiredAttachments: [familyCard, birthNotice, policeReport],
  });
  expect(
    buildNewType([birthCertificate, identityCard]).requiredAttachments,
  ).toEqual([policeReport]);
});

test('the input omits blank instructions', () => {
  const values = getTypeValues(
    buildDocumentType({ instructions: { id: ' ' } }),
  );
  expect(buildTypeInput(values).instructions).toBeUndefined();
});
