import { shareAsync } from 'expo-sharing';

export interface Sharing {
  /** Opens the system share sheet with the PNG at `uri`. */
  shareImage(uri: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  shareImage(uri) {
    // An iOS capture is a path without a scheme.
    const fileUrl = uri.startsWith('/') ? `file://${uri}` : uri;
    return shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
