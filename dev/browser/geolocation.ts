/** In a browser, expo-location accepts a cached position of any age. Phones measure a new one. */
export function disablePositionCache(): void {
  const { geolocation } = navigator;
  const getCurrentPosition = geolocation.getCurrentPosition.bind(geolocation);
  geolocation.getCurrentPosition = (onSuccess, onError, options) =>
    getCurrentPosition(onSuccess, onError, { ...options, maximumAge: 0 });
}
