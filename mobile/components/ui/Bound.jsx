// Binds any input of this kit to a form's field: <Bound control name as={TextField} />.
import { memo } from "react";
import { useController } from "react-hook-form";

function Bound({ control, name, as: Input, ...props }) {
	const { field, fieldState } = useController({ control, name });
	return <Input value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}

export default memo(Bound);
