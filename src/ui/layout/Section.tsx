import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LinkButton} from '../controls/Button';
import type {Action} from '../controls/Button';
import {Text} from '../controls/Text';
import {SPACING} from '../theme';
import {CardList} from './Card';
import {Row} from './flex';

type SectionProps = {title: string; action?: Action; children?: ReactNode};

export function Section({title, action, children}: SectionProps): ReactNode {
  const titleText = (
    <Text role="heading" variant="secondaryStrong" color="muted" style={styles.title}>
      {title}
    </Text>
  );
  return (
    <View>
      {action ? (
        <Row gap="xs" justify="space-between" style={styles.titleRow}>
          {titleText}
          <LinkButton {...action} />
        </Row>
      ) : (
        titleText
      )}
      {children}
    </View>
  );
}

/** A section whose children are the rows of one card. */
export function CardSection({children, ...sectionProps}: SectionProps): ReactNode {
  return (
    <Section {...sectionProps}>
      <CardList>{children}</CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: SPACING.xs, paddingVertical: 7},
  // The margins offset the extra height of the action's touch target.
  titleRow: {paddingRight: SPACING.xs, marginTop: -SPACING.sm, marginBottom: -SPACING.xs},
});
