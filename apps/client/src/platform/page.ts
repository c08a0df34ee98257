// A phone app has no page to label or to unload. See page.web.ts.

export function setPageLanguage(_language: string): void {}

export function setPageTitle(_title: string): void {}

export function reloadPage(): void {}

export function useUnloadWarning(_isEnabled: boolean): void {}

export function useFocusRestoration(): void {}
