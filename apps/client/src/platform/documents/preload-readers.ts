// The phone's readers are part of the app. See the web file.

export function preloadPdfReader(): void {}

export function preloadPhotoReader(): void {}
