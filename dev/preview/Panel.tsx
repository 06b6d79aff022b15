import type { ComponentType } from 'react';
import type { ControlsProps } from './panelParts';

const CONTROL_MODULES = import.meta.glob<{
  default: ComponentType<ControlsProps>;
}>('./controls/*.tsx', { eager: true });

/** One section for each file in controls/. */
export default function Panel({ fakes }: ControlsProps) {
  return Object.entries(CONTROL_MODULES).map(
    ([path, { default: Controls }]) => <Controls key={path} fakes={fakes} />,
  );
}
