import Disclaimer from "../../Components/Pool/Disclaimer";
import PotCard from "../../Components/Pool/PotCard";
import TermsTable from "../../Components/Pool/TermsTable";
import { useLocale } from "../../Hooks/useLocale";
import { convertValuesToTerms } from "./termsForm";

export default function ReviewStep({ form, disclaimer }) {
  const terms = convertValuesToTerms(form.values, useLocale().locale);
  return (
    <>
      <PotCard terms={terms} memberCount={terms.seats} />
      <TermsTable terms={terms} />
      {disclaimer && <Disclaimer {...disclaimer} />}
    </>
  );
}
