import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../ui/controls/Icon';
import {MutedText, Text} from '../../../ui/controls/Text';
import {Touchable} from '../../../ui/controls/Touchable';
import {Card, Divider} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {RowContent} from '../../../ui/layout/ListRow';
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
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.title}
              role="radio"
              aria-label={choice.title}
              accessibilityHint={choice.description}
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
            >
              <Divider />
              <RowContent
                title={choice.title}
                description={choice.description}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    color={isSelected ? 'accent' : 'muted'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
