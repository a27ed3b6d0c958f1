import { Card, LabelledText, ListRow, RowCard, Section, Stack, StatusTag } from '@/components/common';
import { PhotoStrip } from '@/components/fields';
import { getAnswer, type Answers } from '@soleboard/core/safety/answers';
import { listEquipmentFacts } from '@soleboard/core/safety/equipmentTypes';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { listOtherDetails } from '@soleboard/core/safety/otherDetails';
import { groupAdjacent, listAsked, type Question, type QuestionOf } from '@soleboard/core/safety/questions';
import { formatAnswer, readSafetyDoc, type SafetyDoc } from '@soleboard/core/safety/safetyDoc';
import { isBlankAnswer } from '@soleboard/core/safety/validation';
import type { ReactElement, ReactNode } from 'react';
import { CompetenceList } from '../form/PeopleField';
import { createStatus } from '../kindStyles';
import { HazardCard, MethodCard, ScaffoldCard } from '../rams/RamsCards';

function ChecklistAnswer({ question, answers }: { question: QuestionOf<'checklist'>; answers: Answers }): ReactElement {
  const checks = getAnswer(answers, question.key, 'checklist');
  const [passLabel, failLabel] = question.verdicts;
  return (
    <RowCard>
      {listAsked(question.items, answers).map(({ key, label }) => {
        const check = checks[key];
        const status = createStatus(
          check?.ok ? { label: passLabel, tone: 'good' } : { label: failLabel, tone: 'danger' },
        );
        return (
          <ListRow
            key={key}
            title={label}
            subtitle={check?.ok ? null : (check?.note ?? 'Not answered')}
            trailing={check && <StatusTag {...status} />}
          />
        );
      })}
    </RowCard>
  );
}

function Answer({ question, answers }: { question: Question; answers: Answers }): ReactNode {
  const { key, label } = question;
  switch (question.type) {
    case 'checklist':
      return <ChecklistAnswer question={question} answers={answers} />;
    case 'ticks':
      return <LabelledText label={label} text={getAnswer(answers, key, 'ticks').join(' · ')} />;
    case 'people': {
      const people = getAnswer(answers, key, 'people');
      return question.showsCards ? (
        <CompetenceList people={people} />
      ) : (
        <LabelledText label={label} text={people.map(({ name }) => name).join(', ')} />
      );
    }
    case 'photos':
      return <PhotoStrip label={label} value={getAnswer(answers, key, 'photos')} />;
    case 'equipment': {
      const item = getAnswer(answers, key, 'equipment');
      return (
        item &&
        listEquipmentFacts(item).map(([factLabel, value]) => (
          <LabelledText key={factLabel} label={factLabel} text={value} />
        ))
      );
    }
    case 'scaffolds':
      return getAnswer(answers, key, 'scaffolds').map((entry, index) => (
        <ScaffoldCard key={index} entry={entry} index={index} />
      ));
    case 'hazards':
      return getAnswer(answers, key, 'hazards').map((entry, index) => (
        <HazardCard key={index} entry={entry} index={index} />
      ));
    case 'method':
      return getAnswer(answers, key, 'method').map((entry, index) => (
        <MethodCard key={index} entry={entry} index={index} />
      ));
    default:
      return <LabelledText label={label} text={formatAnswer(question, answers)} />;
  }
}

function sharesCard({ type }: Question): boolean {
  return !['checklist', 'scaffolds', 'hazards', 'method'].includes(type);
}

function listAnswered(questions: readonly Question[], answers: Answers): Question[] {
  return questions.filter(({ key }) => !isBlankAnswer(answers[key]));
}

export function AnswerList({ questions, answers }: { questions: readonly Question[]; answers: Answers }): ReactElement {
  const renderAnswer = (question: Question): ReactElement => (
    <Answer key={question.key} question={question} answers={answers} />
  );
  return (
    <Stack>
      {groupAdjacent(listAnswered(questions, answers), sharesCard).map((group) =>
        sharesCard(group[0]) ? <Card key={group[0].key}>{group.map(renderAnswer)}</Card> : renderAnswer(group[0]),
      )}
    </Stack>
  );
}

/** The whole signed text, readable with no signal by those who have still to sign it. */
export function DocAnswers({ safetyDoc }: { safetyDoc: SafetyDoc }): ReactElement {
  const answers = readSafetyDoc(safetyDoc);
  const otherDetails = listOtherDetails(safetyDoc);
  return (
    <>
      {safetyForms[safetyDoc.kind].steps
        .filter((step) => listAnswered(step.questions, answers).length > 0)
        .map(({ heading, questions }) => (
          <Section key={heading} title={heading}>
            <AnswerList questions={questions} answers={answers} />
          </Section>
        ))}
      {otherDetails.length > 0 && (
        <Section title="Other details">
          <Card>
            {otherDetails.map(([label, text], index) => (
              <LabelledText key={index} label={label} text={text} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
