import { getRoundCount } from "@rondara/functions/domain/pools";

import PotCard from "../../../Components/Pool/PotCard";
import TermsTable from "../../../Components/Pool/TermsTable";
import Sheet from "../../../Components/Sheets/Sheet";
import { useLocale } from "../../../Hooks/useLocale";

export default function TermsSheet({ pool, onClose }) {
  const { t, formatName } = useLocale();
  const terms = {
    ...pool,
    seats: getRoundCount(pool),
    captainName: formatName(pool, pool.captainId),
  };
  return (
    <Sheet title={t("poolMenu.terms")} onClose={onClose}>
      <PotCard terms={terms} memberCount={terms.seats} />
      <TermsTable terms={terms} />
    </Sheet>
  );
}
