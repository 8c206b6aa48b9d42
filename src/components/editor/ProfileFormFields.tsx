import { strings } from '@/i18n/strings';

import { Field } from '../controls/Field';
import { SegmentedControl } from '../controls/SegmentedControl';
import { TextField } from '../controls/TextBox';
import { splitAddress, type ProfileErrors, type ProfileForm } from './profileForm';

const text = strings.editor;

interface ProfileFormFieldsProps {
  form: ProfileForm;
  errors: ProfileErrors;
  onChange(form: ProfileForm): void;
}

export function ProfileFormFields({ form, errors, onChange }: ProfileFormFieldsProps) {
  function handleHostChange(host: string): void {
    // A typed address is split only once it is complete, when the field loses focus.
    const isPaste = host.length > form.host.length + 1;
    onChange(isPaste ? splitAddress({ ...form, host }) : { ...form, host });
  }

  return (
    <>
      <TextField
        label={text.name}
        placeholder={text.namePlaceholder}
        autoCapitalize="sentences"
        value={form.name}
        error={errors.name}
        onChangeText={(name) => onChange({ ...form, name })}
      />
      <Field
        label={text.sourceType}
        hint={form.sourceType === 'feed' ? strings.alarms.feedHint : undefined}
      >
        <SegmentedControl
          label={text.sourceType}
          options={['device', 'feed'] as const}
          selectedOption={form.sourceType}
          getTitle={(option) => text.sourceTypes[option]}
          onSelect={(sourceType) => onChange({ ...form, sourceType })}
        />
      </Field>
      <Field label={text.protocol}>
        <SegmentedControl
          label={text.protocol}
          options={['tcp', 'udp'] as const}
          selectedOption={form.protocol}
          getTitle={(option) => strings.connections.protocols[option]}
          onSelect={(protocol) => onChange({ ...form, protocol })}
        />
      </Field>
      {form.protocol === 'tcp' && (
        <TextField
          label={text.host}
          placeholder={text.hostPlaceholder}
          keyboardType="url"
          value={form.host}
          error={errors.host}
          onChangeText={handleHostChange}
          onBlur={() => onChange(splitAddress(form))}
        />
      )}
      <TextField
        label={text.port}
        placeholder={text.portPlaceholder}
        keyboardType="number-pad"
        value={form.port}
        hint={form.protocol === 'udp' ? text.udpHint : undefined}
        error={errors.port}
        onChangeText={(port) => onChange({ ...form, port })}
      />
    </>
  );
}
