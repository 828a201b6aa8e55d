import { draftsSlice } from './slices/draftsSlice';
import { profileSetupSlice } from './slices/profileSetupSlice';
import { uploadsSlice } from './slices/uploadsSlice';

/**
 * The slices that belong to the signed-in user. Each is saved to the user's encrypted storage
 * as `itemName`, loaded before sign-in completes, and reset at sign-out.
 */
export const userSlices = [
  { slice: draftsSlice, itemName: 'drafts.v1' },
  { slice: profileSetupSlice, itemName: 'profileSetup.v1' },
  { slice: uploadsSlice, itemName: 'uploads.v1' },
];
