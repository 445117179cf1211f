import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import type {Cluster, KafkaPlatform} from '../../../domain/schemas';
import {inferPlatform} from '../../../domain/workspace/platform';
import {PLATFORM_LABELS} from '../../../presentation/platformText';
import {useOnDemandRecords, useWorkspaceQueries} from '../../../store/hooks';
import {Field, SelectButton} from '../../../ui/forms/fields';
import {OptionSheet} from '../../../ui/overlays/OptionSheet';

const PLATFORMS = Object.keys(PLATFORM_LABELS) as KafkaPlatform[];

/** Edits the field `platform` of the enclosing form. Null follows the imports. */
export function PlatformField(): ReactNode {
  const {field} = useController<Pick<Cluster, 'platform'>>({name: 'platform'});
  const {topics} = useWorkspaceQueries().getResidentData();
  const imports = useOnDemandRecords('imports').data;
  const inferredPlatform = useMemo(() => inferPlatform({topics, imports}), [topics, imports]);
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(platform: KafkaPlatform | null): string {
    return platform === null
      ? `From the imports: ${PLATFORM_LABELS[inferredPlatform]}`
      : PLATFORM_LABELS[platform];
  }

  return (
    <Field label="Platform" hint="Decides which commands the runbook has.">
      <SelectButton
        label="Platform"
        value={getLabel(field.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Platform"
          options={[null, ...PLATFORMS].map(value => ({value, label: getLabel(value)}))}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
