import type {ReactNode} from 'react';
import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {MutedText, Text} from '../../../ui/controls/Text';
import {Card, Divider} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {RadioRow} from '../../../ui/layout/ListRow';
import {SPACING} from '../../../ui/theme';

type ChoiceCardProps<Value> = {
  question: string;
  explanation: string;
  choices: readonly {value: Value; title: string; description: string}[];
  /** Undefined until the user answers. */
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A question of the preview. No answer is preselected, because each can be the wrong one. */
export function ChoiceCard<Value>({
  question,
  explanation,
  choices,
  value,
  onChange,
}: ChoiceCardProps<Value>): ReactNode {
  return (
    <Card>
      <Column style={styles.heading}>
        <Text
          role="heading"
          variant="bodyStrong"
          color={value === undefined ? 'accent' : 'default'}
        >
          {question}
        </Text>
        <MutedText>{explanation}</MutedText>
      </Column>
      <View role="radiogroup" aria-label={question}>
        {choices.map(choice => (
          <Fragment key={choice.title}>
            <Divider />
            <RadioRow
              title={choice.title}
              description={choice.description}
              isSelected={choice.value === value}
              onPress={() => onChange(choice.value)}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
