import { MIN_SEATS } from "@rondara/functions/domain/limits";
import { useState } from "react";

import GoalBrowser from "../../Components/Goals/GoalBrowser";
import Header from "../../Components/Header";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import DiscardGuard from "../../Components/Sheets/DiscardGuard";
import { useForm } from "../../Hooks/useForm";
import { useLocale } from "../../Hooks/useLocale";
import { useToday } from "../../Hooks/useSession";
import AmountStep from "./AmountStep";
import DatesStep from "./DatesStep";
import NameStep from "./NameStep";
import ReviewStep from "./ReviewStep";
import StepIndicator from "./StepIndicator";
import { convertTermsToValues, convertValuesToTerms, validateValues } from "./termsForm";
import WizardFooter from "./WizardFooter";

const STEPS = [
  { name: "name", Step: NameStep, fields: ["name", "goal", "currency"] },
  { name: "amount", Step: AmountStep, fields: ["amountText"] },
  { name: "dates", Step: DatesStep, fields: ["startDate", "seats", "paperRoundCount"] },
  { name: "review", Step: ReviewStep, fields: [] },
];

/** @param submission `{ label, task, disclaimer? }`, with the props of Disclaimer in `disclaimer`. */
export default function PoolWizard({
  title,
  initialTerms,
  minSeats = MIN_SEATS,
  submission,
  onSubmit,
}) {
  const { t, locale } = useLocale();
  const today = useToday();
  const [stepIndex, setStepIndex] = useState(0);
  const [isBrowsingGoals, setIsBrowsingGoals] = useState(false);
  const validate = (values) => validateValues(values, { locale, today });
  const form = useForm({ initialValues: convertTermsToValues(initialTerms, locale), validate });
  const { Step, fields } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null;

  function completeStep() {
    const errors = validate(form.values);
    if (fields.some((field) => errors[field])) {
      form.setTouched(Object.fromEntries(fields.map((field) => [field, true])));
    } else if (isLastStep) {
      onSubmit(convertValuesToTerms(form.values, locale));
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  function applySuggestedTerms(terms) {
    form.setValues({
      ...form.values,
      ...convertTermsToValues(terms, locale),
      name: form.values.name || terms.name,
    });
    setIsBrowsingGoals(false);
  }

  const header = (
    <Header
      variant="light"
      title={title}
      subtitle={t("wizard.stepOf", { step: stepIndex + 1, total: STEPS.length })}
    >
      <StepIndicator
        labels={STEPS.map(({ name }) => t(`wizard.steps.${name}`))}
        currentIndex={stepIndex}
      />
    </Header>
  );
  const footer = (
    <WizardFooter
      submission={isLastStep ? submission : null}
      onBack={showPreviousStep}
      onNext={completeStep}
    />
  );

  return (
    <Screen header={header}>
      {isBrowsingGoals ? (
        <GoalBrowser currency={form.values.currency} onChoose={applySuggestedTerms} />
      ) : (
        <ScrollBody key={stepIndex} footer={footer}>
          <Step
            form={form}
            minSeats={minSeats}
            disclaimer={submission.disclaimer}
            onBrowseGoals={() => setIsBrowsingGoals(true)}
          />
        </ScrollBody>
      )}
      <DiscardGuard
        hasChanges={form.dirty}
        onStepBack={isBrowsingGoals ? () => setIsBrowsingGoals(false) : showPreviousStep}
      />
    </Screen>
  );
}
