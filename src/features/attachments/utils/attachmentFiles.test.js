import {
  buildApplication,
  buildAttachment,
} from '../../../../testkit/factories';
import { listAttachmentFiles } from './attachmentFiles';

const familyCard = buildAttachment();
const policeReport = buildAttachment({
  id: 'attachment-2',
  kind: 'policeReport',
});

function listLabels(overrides) {
  return listAttachmentFiles(buildApplication(overrides)).map(
    file => file.label,
  );
}

test('lists files in the order of their slots', () => {
  expect(
    listLabels({ reason: 'lost', attachments: [policeReport, familyCard] }),
  ).toEqual(['Family card', 'Police loss report']);
});

test('omits a file that was uploaded for another reason', () => {
  expect(
    listLabels({ reason: 'new', attachments: [policeReport, familyCard] }),
  ).toEqual(['Family card']);
});

test.each(['uploading', 'failed'])(
  'omits an attachment with status %s',
  status => {
    expect(listLabels({ attachments: [buildAttachment({ status })] })).toEqual(
      [],
    );
  },
);
