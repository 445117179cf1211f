import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {attachUnits} from '../../domain/text';
import {Text} from '../../ui/controls/Text';
import {PARAGRAPH_SEPARATOR} from './plates';

const LINE_HEIGHT = 22;

export function PlateBody({body}: {body: string}): ReactNode {
  return body.split(PARAGRAPH_SEPARATOR).map(paragraph => (
    <Text key={paragraph} selectable style={styles.paragraph}>
      {paragraph.split('`').map((segment, index) => {
        const isInlineCode = index % 2 === 1;
        return isInlineCode ? (
          <Text key={index} variant="mono" style={styles.inlineCode}>
            {segment}
          </Text>
        ) : (
          attachUnits(segment)
        );
      })}
    </Text>
  ));
}

const styles = StyleSheet.create({
  paragraph: {lineHeight: LINE_HEIGHT},
  inlineCode: {fontSize: 13, lineHeight: LINE_HEIGHT},
});
