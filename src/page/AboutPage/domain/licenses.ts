export const LICENSE_GROUPS = ['fonts', 'data', 'libraries'] as const;

export type LicenseGroup = (typeof LICENSE_GROUPS)[number];

export interface LicenseEntry {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** The copyright notice and the license text. */
  notice: string;
}

export type Licenses = Record<LicenseGroup, LicenseEntry[]>;

/** `npm run generate` derives the file from the installed packages. */
export function loadLicenses(): Licenses {
  return require('../generated/licenses.json');
}
