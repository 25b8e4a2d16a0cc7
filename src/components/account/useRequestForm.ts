import { type ReactFormExtendedApi, revalidateLogic, useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { playHaptic } from "@/lib/haptics";

/** A form whose validators are all on its fields. The other type parameters are the form-level validators. */
type Form<Values, None extends undefined = undefined> = ReactFormExtendedApi<
	Values,
	None,
	None,
	None,
	None,
	None,
	None,
	None,
	None,
	None,
	None,
	unknown
>;

interface RequestFormOptions<Values> {
	defaultValues: Values;
	sendRequest(values: Values): Promise<unknown>;
	onSuccess?(values: Values): void;
}

interface RequestForm<Values> {
	form: Form<Values>;
	/** Validates the fields and sends the request, unless one is in flight. */
	submitForm(): void;
	isPending: boolean;
	/** The error of the last request, until a field changes. */
	error: Error | null;
}

/** A form that sends one request with its values. */
export function useRequestForm<Values>({
	defaultValues,
	sendRequest,
	onSuccess,
}: RequestFormOptions<Values>): RequestForm<Values> {
	const { mutate, reset, isPending, error } = useMutation({
		mutationFn: sendRequest,
		onSuccess: (_response, values) => onSuccess?.(values),
		onError: () => playHaptic("error"),
	});
	const form: Form<Values> = useForm({
		defaultValues,
		validationLogic: revalidateLogic(),
		listeners: {
			onChange: () => {
				if (error) reset();
			},
		},
		onSubmit: ({ value }) => mutate(value),
	});

	function submitForm(): void {
		if (!isPending) void form.handleSubmit();
	}

	return { form, submitForm, isPending, error };
}
