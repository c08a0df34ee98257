import { useEffect, useState } from "react";

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function setPageTitle(title: string): void {
  document.title = title;
}

export function reloadPage(): void {
  location.reload();
}

/** Makes the browser ask before a reload or a closed tab loses typed work. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [isEnabled]);
}

/**
 * On unmount, gives the focus back to the element that had it. Modal does this too, but it looks
 * for that element only after an `autoFocus` field has taken the focus.
 */
export function useFocusRestoration(): void {
  const [opener] = useState(document.activeElement);
  useEffect(() => {
    return () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus();
    };
  }, [opener]);
}
