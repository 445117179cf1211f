import type {ComponentType, ReactNode} from 'react';
import {ClusterSection} from './ClusterSection';
import type {PreviewSectionProps} from './PreviewSectionProps';
import {TrafficSection} from './traffic/TrafficSection';

/** The preview of each part of the plan. A section renders null when its part is absent. */
const PART_SECTIONS: readonly ComponentType<PreviewSectionProps>[] = [
  ClusterSection,
  TrafficSection,
];

export function PartSections(props: PreviewSectionProps): ReactNode {
  return PART_SECTIONS.map((PartSection, index) => <PartSection key={index} {...props} />);
}
