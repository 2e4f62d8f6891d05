/** Ulica Dobra in Powiśle, Warszawa: the centre of the demo neighbourhood. */
export const DEMO_POSITION = { lat: 52.2386, lng: 21.0289, accuracyMeters: 12 };
