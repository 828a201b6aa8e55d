import { createResident } from './api';
import { openApp } from './app';
import { createApplicationInState } from './applicationStates';
import { openDetail } from './detail';
import { LONG_NAME } from './longName';

const LONG_NOTE =
  'Bagian bawah Kartu Keluarga terpotong sehingga tanda tangan dan kode QR tidak terbaca. Mohon foto ulang seluruh halaman di tempat yang terang.';

const longProfile = {
  fullName: LONG_NAME,
};

/** Creates a resident with an application for each `[state, options]` of createApplicationInState. */
export async function createResidentWithApplications(requests, isSmall) {
  const resident = await createResident(isSmall ? longProfile : {});
  const applications = [];
  for (const [state, options] of requests) {
    applications.push(
      await createApplicationInState(resident, state, {
        note: isSmall ? LONG_NOTE : undefined,
        ...options,
      }),
    );
  }
  return { resident, applications };
}

/** Opens the detail of a new resident's only application. */
export async function openNewDetail({ page, isSmall }, state, options) {
  const { resident, applications } = await createResidentWithApplications(
    [[state, options]],
    isSmall,
  );
  await openApp(page, resident);
  await openDetail(page, applications[0]);
  return { resident, application: applications[0] };
}
