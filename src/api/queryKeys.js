/** Keys that more than one feature reads or invalidates. A feature appends its filters to a prefix. */
export const queryKeys = {
  startup: ['startup'],
  office: ['office'],
  profile: ['profile'],
  documentTypes: ['documentTypes'],
  applicationLists: ['applicationLists'],
  applicationDetails: ['applicationDetails'],
  queue: ['queue'],
  notifications: ['notifications'],
};

export function getApplicationKey(applicationId) {
  return [...queryKeys.applicationDetails, applicationId];
}

/** Empty `states` means every state. */
export function getApplicationListKey(states = []) {
  return [...queryKeys.applicationLists, { states }];
}

export function getQueueKey(segment, filters = {}) {
  return [...queryKeys.queue, segment, filters];
}
