import RadioGroup from "../Fields/RadioGroup";
import Sheet from "./Sheet";

/** A sheet of options that closes when one is chosen. */
export default function ChoiceSheet({ title, subtitle, options, value, onChange, onClose }) {
  function chooseValue(chosenValue) {
    onChange(chosenValue);
    onClose();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <RadioGroup options={options} value={value} onChange={chooseValue} />
    </Sheet>
  );
}
