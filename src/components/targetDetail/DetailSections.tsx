import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { formatMmsi } from '@/engine/ais/mmsi';
import { getHullSize } from '@/engine/radar/hullOutline';
import type { Target } from '@/engine/traffic/types';
import { strings } from '@/i18n/strings';
import { useSetting } from '@/runtime/hooks';

import { Section } from '../controls/Card';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { useCopyAction } from '../controls/useCopyAction';
import { ValueRow } from '../controls/ValueRow';
import { listDetailFields, type DetailField } from './detailFields';
import { HullDiagram } from './HullDiagram';

const text = strings.targetDetail;

export function DetailSections({ target, nowMs }: { target: Target; nowMs: number }) {
  const fields = listDetailFields(target, nowMs, useSetting('units'));
  const hullSize = getHullSize(target.staticData);
  const positionSection = <FieldSection title={text.sections.position} fields={fields.position} />;
  return (
    <>
      {/* A distress call needs the position first. */}
      {target.isActiveBeacon && positionSection}
      <FieldSection title={text.sections.identity} fields={fields.identity}>
        <MmsiRow mmsi={formatMmsi(target.mmsi)} />
      </FieldSection>
      <FieldSection title={text.sections.motion} fields={fields.motion} />
      <FieldSection title={text.sections.voyage} fields={fields.voyage} />
      {!target.isActiveBeacon && positionSection}
      <FieldSection title={text.sections.dimensions} fields={fields.dimensions}>
        {hullSize && <HullDiagram staticData={target.staticData} hullSize={hullSize} />}
      </FieldSection>
    </>
  );
}

function FieldSection({
  title,
  fields,
  children,
}: {
  title: string;
  fields: DetailField[];
  children?: ReactNode;
}) {
  if (fields.length === 0 && !children) return null;
  return (
    <Section title={title}>
      {children}
      {fields.map((field) => (
        <ValueRow key={field.label} {...field} />
      ))}
    </Section>
  );
}

function MmsiRow({ mmsi }: { mmsi: string }) {
  const { isCopied, copyText } = useCopyAction();
  return (
    <Touchable label={`${text.copyMmsi} ${mmsi}`} onPress={() => copyText(mmsi)}>
      <ValueRow label={text.fields.mmsi} value={isCopied ? strings.common.copied : mmsi}>
        <Icon icon={isCopied ? Check : Copy} color="brand" size={18} />
      </ValueRow>
    </Touchable>
  );
}
