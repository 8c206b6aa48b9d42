import { Brand } from '@/components/about/Brand';
import { DisclaimerCard } from '@/components/about/DisclaimerCard';
import { SymbolLegend } from '@/components/about/SymbolLegend';
import { Paragraph } from '@/components/controls/Paragraph';
import { BackButton, Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { strings } from '@/i18n/strings';

import packageManifest from '../../package.json';

export function AboutScreen() {
  return (
    <Screen title={strings.about.title} leftAction={<BackButton />}>
      <ScrollContent>
        <Brand caption={strings.about.formatVersion(packageManifest.version)} />
        <DisclaimerCard />
        <SymbolLegend />
        <Paragraph>{strings.about.privacy}</Paragraph>
      </ScrollContent>
    </Screen>
  );
}
