import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useLocalization } from '../../../modules/localization/useLocalization';
import { CueList } from './CueList';
import { StepPanel } from './StepPanel';

const DECISION_COUNT = 3;

function DecisionPanel({ decisionNumber, ...panelProps }) {
  const { t } = useLocalization();
  const overline = t('practice.decisions.progress', { decisionNumber, decisionCount: DECISION_COUNT });
  return <StepPanel overline={overline} {...panelProps} />;
}

/** Both answers have the same appearance. `answers` are `{ icon, label, value }`. */
function Question({ decisionNumber, title, cues, answers, onSelect }) {
  const actions = answers.map(({ icon, label, value }) => (
    <Button key={label} variant="secondary" icon={icon} label={label} onPress={() => onSelect(value)} />
  ));
  return (
    <DecisionPanel decisionNumber={decisionNumber} title={title} actions={actions}>
      <CueList cues={cues} />
    </DecisionPanel>
  );
}

function Explanation({ onNext, ...panelProps }) {
  const { t } = useLocalization();
  return <DecisionPanel actions={<Button label={t('common.continue')} onPress={onNext} />} {...panelProps} />;
}

export function AlarmStep({ scenario, isGuided, decisions, onAnswer, onNext }) {
  const { t, localize } = useLocalization();
  if (decisions.alarm !== null) {
    const answerKey = decisions.alarm ? 'raised' : 'skipped';
    return (
      <Explanation decisionNumber={1} title={t(`practice.decisions.alarm.${answerKey}.title`)} onNext={onNext}>
        <Callout
          tone={decisions.alarm ? 'success' : 'danger'}
          message={t(`practice.decisions.alarm.${answerKey}.feedback`)}
        />
      </Explanation>
    );
  }
  return (
    <Question
      decisionNumber={1}
      title={t('practice.decisions.alarm.question')}
      cues={[{ icon: 'fire', text: localize(scenario.fireDescription) }]}
      answers={[
        { icon: 'siren', label: t('practice.decisions.alarm.raise'), value: true },
        { icon: 'skip-forward', label: t('practice.decisions.alarm.skip'), value: false },
      ]}
      onSelect={(alarm) => {
        onAnswer({ alarm });
        if (!isGuided) {
          onNext();
        }
      }}
    />
  );
}

export function ExitStep({ scenario, isGuided, decisions, onAnswer, onNext }) {
  const { t, localize } = useLocalization();
  if (decisions.exitChecked === true) {
    const feedbackKey = scenario.exitBlocked ? 'blocked' : 'clear';
    return (
      <Explanation decisionNumber={2} title={t('practice.decisions.exit.checkedTitle')} onNext={onNext}>
        <CueList cues={[{ icon: 'door', text: localize(scenario.exitDescription) }]} />
        {isGuided && <Callout message={t(`practice.decisions.exit.feedback.${feedbackKey}`)} />}
      </Explanation>
    );
  }
  if (decisions.exitChecked === false) {
    return (
      <Explanation decisionNumber={2} title={t('practice.decisions.exit.skippedTitle')} onNext={onNext}>
        <Callout tone="danger" message={t('practice.decisions.exit.feedback.skipped')} />
      </Explanation>
    );
  }
  return (
    <Question
      decisionNumber={2}
      title={t('practice.decisions.exit.question')}
      cues={[{ icon: 'fire', text: localize(scenario.fireDescription) }]}
      answers={[
        { icon: 'door', label: t('practice.decisions.exit.check'), value: true },
        { icon: 'skip-forward', label: t('practice.decisions.exit.skip'), value: false },
      ]}
      onSelect={(exitChecked) => {
        onAnswer({ exitChecked });
        if (!isGuided && !exitChecked) {
          onNext();
        }
      }}
    />
  );
}

export function ResponseStep({ scenario, isGuided, decisions, onAnswer, onNext, onEnd }) {
  const { t, localize } = useLocalization();
  if (decisions.intervened !== null) {
    const isPrepared = decisions.alarm && decisions.exitChecked;
    const answerKey = isPrepared ? 'prepared' : 'unprepared';
    return (
      <Explanation decisionNumber={3} title={t(`practice.decisions.response.${answerKey}.title`)} onNext={onNext}>
        <Callout
          tone={isPrepared ? 'success' : 'danger'}
          message={t(`practice.decisions.response.${answerKey}.feedback`)}
        />
      </Explanation>
    );
  }

  function selectResponse(intervened) {
    // Guided mode never lets the learner fight an unsafe fire: Result explains at once.
    if (!intervened || (isGuided && !scenario.safe)) {
      onEnd({ intervened });
      return;
    }
    onAnswer({ intervened });
    if (!isGuided) {
      onNext();
    }
  }

  const alarmCue = t(decisions.alarm ? 'practice.decisions.cues.alarmRaised' : 'practice.decisions.cues.alarmSkipped');
  const exitCue = decisions.exitChecked ? localize(scenario.exitDescription) : t('practice.decisions.cues.exitUnknown');
  return (
    <Question
      decisionNumber={3}
      title={t('practice.decisions.response.question')}
      cues={[
        { icon: 'fire', text: localize(scenario.fireDescription) },
        { icon: 'siren', text: alarmCue },
        { icon: 'door', text: exitCue },
      ]}
      answers={[
        { icon: 'fire-extinguisher', label: t('practice.decisions.response.intervene'), value: true },
        { icon: 'person-simple-run', label: t('practice.getOut'), value: false },
      ]}
      onSelect={selectResponse}
    />
  );
}
