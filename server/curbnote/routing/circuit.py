"""Orders a day with OR-Tools CP-SAT, using one traffic multiplier for the whole day."""

import numpy as np
from ortools.sat.python import cp_model

from curbnote.routing.day_model import (
    HOUR_SECONDS,
    SLOT_SECONDS,
    DayModel,
    Integers,
    round_up_to_slot,
)

LATENESS_WEIGHT = 1000
OVERTIME_WEIGHT = 10


def solve_circuit(day: DayModel, hint: Integers, time_limit_seconds: float) -> Integers:
    """Return the best order found in the time limit, or `hint` if there is none."""
    multiplier = day.hourly_multipliers[: max(1, day.end_limit // HOUR_SECONDS + 1)].mean()
    drives = np.rint(day.free_flow_seconds * multiplier).astype(np.int64)
    gaps = day.durations[:, None] + drives
    gaps[0] += day.departure
    gaps = np.where(day.is_fixed, gaps, round_up_to_slot(gaps))
    horizon = int(max(0, day.earliest_starts.max()) + gaps.max(axis=0).sum()) + SLOT_SECONDS
    visits = range(1, day.visit_count + 1)

    model = cp_model.CpModel()
    starts = [model.new_constant(0)]
    starts += [model.new_int_var(int(day.earliest_starts[i]), horizon, "") for i in visits]
    overtime = model.new_int_var(0, horizon + abs(day.end_limit) + int(day.durations.max()), "")
    # An arc back to the origin is free, which makes the circuit an open path.
    arcs = {
        (source, target): model.new_bool_var("")
        for source in (0, *visits)
        for target in (0, *visits)
        if source != target
    }
    model.add_circuit([(source, target, arc) for (source, target), arc in arcs.items()])
    hinted_arcs = set(zip([0, *hint.tolist()], [*hint.tolist(), 0], strict=True))
    for (source, target), arc in arcs.items():
        model.add_hint(arc, (source, target) in hinted_arcs)
        if target != 0:
            gap = int(gaps[source, target])
            model.add(starts[target] >= starts[source] + gap).only_enforce_if(arc)
    for visit in visits:
        model.add(overtime >= starts[visit] + int(day.durations[visit]) - day.end_limit)
    model.minimize(
        LATENESS_WEIGHT * sum(starts[visit] for visit in visits if day.is_fixed[visit])
        + OVERTIME_WEIGHT * overtime
        + sum(int(drives[pair]) * arc for pair, arc in arcs.items() if pair[1] != 0)
    )

    solver = cp_model.CpSolver()
    solver.parameters.num_workers = 1
    solver.parameters.max_time_in_seconds = time_limit_seconds
    # Otherwise the solver replaces the server's SIGINT handler.
    solver.parameters.catch_sigint_signal = False
    if solver.solve(model) not in (cp_model.OPTIMAL, cp_model.FEASIBLE):
        return hint
    successors = {source: target for (source, target), arc in arcs.items() if solver.value(arc)}
    order = [successors[0]]
    while successors[order[-1]] != 0:
        order.append(successors[order[-1]])
    return np.array(order)
