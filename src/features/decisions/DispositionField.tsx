import type {ReactNode} from 'react';
import type {Disposition} from '../../domain/schemas';
import {STATUS_TEXTS} from '../../presentation/decisions/decisionText';
import {STATUS_ICONS} from '../../records/StatusBadge';
import {Icon} from '../../ui/controls/Icon';
import {Text} from '../../ui/controls/Text';
import {Touchable} from '../../ui/controls/Touchable';
import {Field} from '../../ui/forms/fields';
import {Row} from '../../ui/layout/flex';
import {createStyleHook, createSurfaceStyle, RADIUS, SPACING, useColors} from '../../ui/theme';

/** The first row is open and the second is final. */
const DISPOSITIONS: Disposition[] = ['proposed', 'deferred', 'accepted', 'rejected'];

type DispositionFieldProps = {
  value: Disposition | null;
  hint?: string;
  onChange: (disposition: Disposition) => void;
};

export function DispositionField({value, hint, onChange}: DispositionFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Field label="Disposition" hint={hint}>
      <Row role="radiogroup" aria-label="Disposition" gap="sm" isWrapping>
        {DISPOSITIONS.map(disposition => {
          const {label, tone} = STATUS_TEXTS[disposition];
          const {text, background} = colors.tones[tone];
          const isSelected = disposition === value;
          return (
            <Touchable
              key={disposition}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(disposition)}
              style={[
                styles.option,
                isSelected && {borderColor: text, backgroundColor: background},
              ]}
            >
              <Icon
                icon={STATUS_ICONS[disposition]}
                size={16}
                color={isSelected ? tone : 'muted'}
              />
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? tone : 'default'}
                isCompact
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook(colors => ({
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    ...createSurfaceStyle(colors, RADIUS.control),
  },
}));
