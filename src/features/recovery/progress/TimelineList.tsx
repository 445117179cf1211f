import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TimelineEvent} from '../../../domain/incidents/timeline';
import type {IncidentNote} from '../../../domain/schemas';
import {formatClockTime, formatDate} from '../../../presentation/dateFormatting';
import {describeEvent} from '../../../presentation/incidents/timelineText';
import {usePagedItems} from '../../../records/usePagedItems';
import {MutedText, Text} from '../../../ui/controls/Text';
import {Touchable} from '../../../ui/controls/Touchable';
import {useCompactFontScale} from '../../../ui/hooks/useCompactFontScale';
import {CardList} from '../../../ui/layout/Card';
import {Column, Row} from '../../../ui/layout/flex';
import {SPACING, useColors} from '../../../ui/theme';
import {RowAction} from '../fixes/RowAction';

const TIME_COLUMN_WIDTH = 42;

type TimelineRowProps = {event: TimelineEvent; now: Date; onEditNote: (note: IncidentNote) => void};

function TimelineRow({event, now, onEditNote}: TimelineRowProps): ReactNode {
  const {tones} = useColors();
  const timeColumnStyle = {width: TIME_COLUMN_WIDTH * useCompactFontScale()};
  const {title, detail, tone} = describeEvent(event, time => formatClockTime(time, now));
  const label = `${formatClockTime(event.occurredAt, now)}: ${title}. ${detail}`.trim();
  const content = (
    <Row gap="sm" style={styles.row}>
      <Column style={timeColumnStyle}>
        <MutedText isNumeric isCompact>
          {format(event.occurredAt, 'HH:mm')}
        </MutedText>
        {!isSameDay(event.occurredAt, now) && (
          <Text variant="tabLabel" color="muted" isCompact>
            {formatDate(event.occurredAt, now)}
          </Text>
        )}
      </Column>
      <View style={[styles.dot, {backgroundColor: tones[tone].fill}]} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {detail !== '' && (
          <Text variant="secondary" color={event.kind === 'note' ? 'default' : 'muted'}>
            {detail}
          </Text>
        )}
      </Column>
      {event.kind === 'note' && <RowAction label="Edit" />}
    </Row>
  );

  return event.kind === 'note' ? (
    <Touchable
      aria-label={label}
      accessibilityHint="Edits the note"
      onPress={() => onEditNote(event)}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

type TimelineListProps = Omit<TimelineRowProps, 'event'> & {
  events: readonly TimelineEvent[];
  initialCount?: number;
};

/** Shows `events`, which are oldest first, from the newest. */
export function TimelineList({events, initialCount, ...rowProps}: TimelineListProps): ReactNode {
  const {visibleItems, showMoreRow} = usePagedItems(events.slice().reverse(), initialCount);
  return (
    <CardList>
      {visibleItems.map(event => (
        <TimelineRow key={event.id} event={event} {...rowProps} />
      ))}
      {showMoreRow}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 48, paddingHorizontal: SPACING.lg, paddingVertical: 10},
  dot: {width: 8, height: 8, marginRight: SPACING.xs, borderRadius: 4},
});
