import Activity from 'lucide-react-native/icons/activity';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { strings } from '@/i18n/strings';
import type { SourceTestResult } from '@/services/connection/sourceTest';
import type { Protocol } from '@/services/connection/types';

import { describeFailure } from '../connections/connectionPresentation';
import type { NoticeContent } from '../controls/Notice';

const text = strings.sourceTest;
const WARNING_STYLE = { icon: CircleAlert, tone: 'caution' } as const;
const CONTENT_FLAGS = ['hasAis', 'hasGps', 'hasHeading'] as const;

export function describeSourceTest(result: SourceTestResult, protocol: Protocol): NoticeContent {
  const { isFinished, failure, validSentenceCount, invalidLineCount } = result;
  if (!isFinished) {
    return {
      icon: Activity,
      tone: 'brand',
      title: text.listening,
      hint: text.formatProgress(validSentenceCount),
    };
  }
  if (failure !== null) return { ...WARNING_STYLE, ...describeFailure(failure) };
  if (validSentenceCount > 0) {
    return {
      icon: CircleCheck,
      tone: 'brand',
      title: text.formatSuccess(validSentenceCount),
      hint: describeContents(result),
    };
  }
  if (invalidLineCount > 0) {
    return { ...WARNING_STYLE, title: text.unreadableTitle, hint: text.unreadableAdvice };
  }
  return { ...WARNING_STYLE, title: text.silentTitle, hint: text.silentAdvice[protocol] };
}

function describeContents(result: SourceTestResult): string {
  const listNames = (isFound: boolean) =>
    CONTENT_FLAGS.filter((flag) => result[flag] === isFound).map((flag) => text.contents[flag]);
  const foundNames = listNames(true);
  const missingNames = listNames(false);
  const sentences = [
    foundNames.length > 0 && text.formatFound(foundNames),
    missingNames.length > 0 && text.formatMissing(missingNames),
    !result.hasAis && text.noAisAdvice,
  ];
  return sentences.filter(Boolean).join(' ');
}
