/** Trafalgar Square, London. */
export const SAMPLE_POSITION = { latitude: 51.50797, longitude: -0.12803, accuracyM: 20 }
