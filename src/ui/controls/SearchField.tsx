import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COMPACT_FONT_SCALE, SPACING} from '../theme';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {Input} from './Input';

type SearchFieldProps = {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: SearchFieldProps): ReactNode {
  const {label, placeholder = label, value, onChangeText} = props;
  return (
    <Input
      {...props}
      kind="verbatim"
      role="searchbox"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      returnKeyType="search"
      placeholder={placeholder}
      leading={
        <View style={styles.icon}>
          <Icon icon={Search} size={18} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({icon: {marginLeft: SPACING.md, marginRight: -SPACING.xs}});
