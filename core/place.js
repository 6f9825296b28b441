/** A Place for a spot that has no name. */
export const placeAt = ({ lat, lng }) => ({
  label: `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
  lat,
  lng,
  placeId: null,
});

export const devicePlaceAt = (position) => ({ ...placeAt(position), fromDevice: true });
