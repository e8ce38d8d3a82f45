const MAX_TAP_DISTANCE = 16;

/** In a browser, expo-location accepts a cached position of any age. Phones measure a new one. */
export function disablePositionCache(): void {
  const { geolocation } = navigator;
  const getCurrentPosition = geolocation.getCurrentPosition.bind(geolocation);
  geolocation.getCurrentPosition = (onSuccess, onError, options) =>
    getCurrentPosition(onSuccess, onError, { ...options, maximumAge: 0 });
}

/** A mouse drag ends in a click on the dragged element. A finger drag does not. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), true);
  addEventListener(
    'click',
    (event) => {
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      // `detail` is 0 for keyboard and scripted clicks.
      if (event.detail > 0 && distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    true,
  );
}
