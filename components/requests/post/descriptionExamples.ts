const EXAMPLES: Record<string, string> = {
  servicing: 'Due for its 80,000 km service. Fully synthetic oil, please.',
  engine: 'The check-engine light came on and the car shakes when idling.',
  brakes: 'Grinding from the front wheels when braking, worse in the rain.',
  'tyres-and-wheels': 'Two new front tyres, size 205/55 R16, with alignment.',
  'battery-and-electrical': 'Slow to start in the morning. The battery is two years old.',
  'air-con': 'Blows warm air in traffic jams, but is cold on the expressway.',
  transmission: 'Jerks between first and second gear when the engine is cold.',
  'suspension-and-steering': 'Knocking from the front left when going over humps.',
  'body-and-paint': 'A 20 cm scratch and a small dent on the rear left door.',
  'accident-repair': 'Hit from behind. The bumper is cracked and the boot will not close.',
  'hybrid-and-ev': 'A hybrid system warning appears after about 20 minutes of driving.',
};

/** Returns a sample description for the category `id`, which may be empty. */
export function getDescriptionExample(id: string): string {
  return EXAMPLES[id] ?? 'A rattle from under the car above 60 km/h, since last week.';
}
