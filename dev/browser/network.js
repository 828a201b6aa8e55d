export const network = {
  subscribeToConnectivity(_healthUrl, onChange) {
    const controller = new AbortController();
    const reportConnectivity = () => onChange(navigator.onLine);
    window.addEventListener('online', reportConnectivity, {
      signal: controller.signal,
    });
    window.addEventListener('offline', reportConnectivity, {
      signal: controller.signal,
    });
    reportConnectivity();
    return () => controller.abort();
  },
};
