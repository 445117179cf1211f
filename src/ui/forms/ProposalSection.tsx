import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../controls/Text';
import {Column} from '../layout/flex';
import {SPACING} from '../theme';
import {ROW_PADDING, ValueColumns} from './ValueColumns';

/** Includes the border of the card below the headings. */
const HEADING_INSET = ROW_PADDING + 1;

function UnmemoizedTitleRow({title}: {title: string}): ReactNode {
  const titleText = (
    <Text role="heading" variant="secondaryStrong" color="muted" style={styles.title}>
      {title}
    </Text>
  );
  return (
    <ValueColumns label={titleText} style={styles.headings}>
      {['Current', 'Proposed'].map(heading => (
        <Text
          key={heading}
          aria-hidden
          variant="secondaryStrong"
          color="muted"
          align="right"
          isCompact
          isFlexible
        >
          {heading}
        </Text>
      ))}
    </ValueColumns>
  );
}

const TitleRow = memo(UnmemoizedTitleRow);

type ProposalSectionProps = {title: string; children: ReactNode};

/** A section whose title row also has the "Current" and "Proposed" column headings. */
export function ProposalSection({title, children}: ProposalSectionProps): ReactNode {
  return (
    <Column>
      <TitleRow title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  headings: {paddingHorizontal: HEADING_INSET, paddingVertical: 7},
  title: {marginLeft: SPACING.xs - HEADING_INSET},
});
