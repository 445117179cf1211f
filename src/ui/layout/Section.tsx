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
  return (
    <View>
      <Row gap="sm" style={[styles.titleRow, action && styles.titleRowWithAction]}>
        <Text
          role="heading"
          variant="secondaryStrong"
          color="muted"
          isFlexible
          style={styles.title}
        >
          {title}
        </Text>
        {action && <LinkButton {...action} />}
      </Row>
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
  title: {paddingVertical: 7},
  titleRow: {paddingHorizontal: SPACING.xs},
  // Offsets the extra height of the action's touch target.
  titleRowWithAction: {marginTop: -SPACING.sm, marginBottom: -SPACING.xs},
});
