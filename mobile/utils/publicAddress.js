import { serverAddress } from "../src/stores/usePreferencesStore";

/** Where the outside world finds a path: PUBLIC_URL if the server has one, else this device's way there. */
export const publicAddress = (venue, path) => (venue.publicUrl ?? serverAddress()) + path;
