"""Finds the order of a day's visits with the lowest Score."""

import time
from functools import cache
from itertools import combinations, permutations

import numpy as np

from curbnote.routing.day_model import DayModel, Integers, Score, find_best_order

# Timing all 40,320 orders of eight visits is exact with hourly traffic, which CP-SAT's model
# is not, and takes no longer.
MAX_ENUMERATED_VISIT_COUNT = 8
MAX_MOVED_SEGMENT_LENGTH = 3
SOLVER_SECONDS = 1.0
SEARCH_SECONDS = 3.0
MAX_FAILED_RESTART_COUNT = 100
PERTURBATION_MOVE_COUNT = 3


@cache
def list_permutations(visit_count: int) -> Integers:
    return np.array(list(permutations(range(1, visit_count + 1))))


@cache
def list_moves(visit_count: int) -> Integers:
    """Each swap, reversal and relocation of a short segment, as a permutation of indexes."""
    indexes = list(range(visit_count))
    moves = []
    for start, end in combinations(range(visit_count + 1), 2):
        head, segment, tail = indexes[:start], indexes[start:end], indexes[end:]
        moves.append(head + segment[::-1] + tail)
        if len(segment) > 2:
            moves.append(head + [segment[-1], *segment[1:-1], segment[0]] + tail)
        if len(segment) <= MAX_MOVED_SEGMENT_LENGTH:
            rest = head + tail
            for index in range(len(rest) + 1):
                moves.append(rest[:index] + segment + rest[index:])
                moves.append(rest[:index] + segment[::-1] + rest[index:])
    # Sorting puts the identity first, so that a tie keeps the order.
    return np.unique(np.array(moves), axis=0)


def descend_to_local_optimum(model: DayModel, order: Integers) -> tuple[Score, Integers]:
    moves = list_moves(model.visit_count)
    while True:
        score, best_order = find_best_order(model, order[moves])
        if np.array_equal(best_order, order):
            return score, order
        order = best_order


def refine_order(model: DayModel, order: Integers, deadline: float) -> Integers:
    """Iterated local search: perturb the best order, descend, and keep any improvement."""
    moves = list_moves(model.visit_count)
    generator = np.random.default_rng(0)
    best_score, best_order = descend_to_local_optimum(model, order)
    failure_count = 0
    while failure_count < MAX_FAILED_RESTART_COUNT and time.monotonic() < deadline:
        order = best_order
        for move in generator.choice(moves, PERTURBATION_MOVE_COUNT):
            order = order[move]
        score, order = descend_to_local_optimum(model, order)
        failure_count += 1
        if score < best_score:
            best_score, best_order, failure_count = score, order, 0
    return best_order


def search_order(model: DayModel) -> Integers:
    if model.visit_count <= MAX_ENUMERATED_VISIT_COUNT:
        return find_best_order(model, list_permutations(model.visit_count))[1]
    deadline = time.monotonic() + SEARCH_SECONDS
    # Imported here: OR-Tools loads pandas, which would slow every server start.
    from curbnote.routing.circuit import solve_circuit

    _, hint = descend_to_local_optimum(model, np.arange(1, model.visit_count + 1))
    _, solved = descend_to_local_optimum(model, solve_circuit(model, hint, SOLVER_SECONDS))
    return refine_order(model, find_best_order(model, np.stack([hint, solved]))[1], deadline)
