import { useCallback, useEffect, useState } from "react";
import type { FieldPath } from "react-hook-form";
import type { ReviewForm, ReviewValues } from "./review-values";

/** Only this many lines are mounted, so that render time does not grow with the proforma. */
export const LINES_PER_PAGE = 20;

type FieldName = FieldPath<ReviewValues>;

export interface LinePages {
  pageIndex: number;
  setPageIndex: (pageIndex: number) => void;
  /** Turns to the field's page first, if it belongs to a line. */
  focusField: (name: FieldName) => void;
}

export function useLinePages({ getValues, setFocus }: ReviewForm): LinePages {
  const [pageIndex, setPageIndex] = useState(0);
  const [focusRequest, setFocusRequest] = useState<{ name: FieldName }>();
  useEffect(() => {
    if (focusRequest) setFocus(focusRequest.name);
  }, [focusRequest, setFocus]);

  const focusField = useCallback(
    (name: FieldName) => {
      const lineIndex = /^lines\.(\d+)/.exec(name)?.[1];
      const fieldPageIndex = lineIndex ? Math.floor(Number(lineIndex) / LINES_PER_PAGE) : pageIndex;
      const isMounted = fieldPageIndex === pageIndex && getValues(name) !== undefined;
      // Waiting for a render would lose the first keys of someone who types fast.
      if (isMounted) return setFocus(name);
      setPageIndex(fieldPageIndex);
      setFocusRequest({ name });
    },
    [getValues, pageIndex, setFocus],
  );

  return { pageIndex, setPageIndex, focusField };
}
