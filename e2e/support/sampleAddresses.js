import { createAddress } from './api';
import { LONG_NAME } from './longName';

/** Saves a home and an office address, the second with long text when `isSmall`. */
export async function createSampleAddresses(resident, isSmall) {
  await createAddress(resident);
  await createAddress(resident, {
    label: isSmall ? 'Kantor cabang tempat saya bekerja' : 'Kantor',
    recipient: isSmall ? LONG_NAME : 'Siti Rahma',
    line: 'Gedung Cempaka lantai 3, Jl. Cisitu Lama 5',
    village: 'Dago',
    district: 'Coblong, Bandung',
    postalCode: '40135',
  });
}
