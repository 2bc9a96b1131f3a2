export interface PreviewNotice {
  title: string;
  summary: string;
  /** `address` is what one types into Connect. */
  hosts: { address: string; label: string }[];
}

/** Only the browser preview has a notice. */
export const previewNotice: PreviewNotice | null = null;
