import { createContext, use, type ReactNode } from "react";
import { MAX_FONT_SCALES } from "@/src/constants/tokens";

const MaxFontScaleContext = createContext(MAX_FONT_SCALES.content);

interface FontScaleLimitProps {
  limit: keyof typeof MAX_FONT_SCALES;
  children: ReactNode;
}

/** Limits the enlargement of each Text inside, so that pinned controls leave room for content. */
export function FontScaleLimit({ limit, children }: FontScaleLimitProps) {
  return <MaxFontScaleContext value={MAX_FONT_SCALES[limit]}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}
