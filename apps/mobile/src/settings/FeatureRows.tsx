import { createContext, useContext, type ComponentType, type ReactNode } from 'react';

/** The rows that another feature adds to the sections of Settings. */
export interface SettingsRows {
  privacy?: ComponentType;
  app?: ComponentType;
}

export const SettingsRowsContext = createContext<readonly SettingsRows[]>([]);

interface FeatureRowsProps {
  section: keyof SettingsRows;
}

export function FeatureRows({ section }: FeatureRowsProps): ReactNode {
  return useContext(SettingsRowsContext).map(
    ({ [section]: Rows }, index) => Rows && <Rows key={index} />
  );
}
