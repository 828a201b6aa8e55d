/** `entry` is a File or Directory of expo-file-system, whose `delete` throws when it does not exist. */
export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}
