-- +goose Up
-- The offsets in minutes only fix the order within a category.
INSERT INTO articles (category, title, summary, published_at, body) VALUES
('advice', 'Broken down on the expressway? Do this first',
'Get to the shoulder, get everyone behind the barrier, then call for help.',
now() - interval '1 minute', $markdown$
The biggest danger in a breakdown is the traffic around you. Look after the people first and the car second.

## Get out of the traffic

1. Switch on your **hazard lights** as soon as something feels wrong.
2. If the car still moves, steer to the road shoulder and stop as far left as you can.
3. Get everyone out by the doors on the side away from the traffic.
4. Wait **behind the barrier**, well clear of the car. Never stand between your car and oncoming traffic.

Set out your warning triangle only if you can do it without stepping into a traffic lane.

## Call for help

| Situation | Call |
| --- | --- |
| Someone is hurt, or there is fire | 995 |
| You are stuck in a traffic lane | 999 |
| You need a tow off the expressway | LTA, 1800 2255 582 |

Give the name of the expressway, your direction, and the nearest exit or lamp post number. S.O.S. in this app dials each of these numbers, even without mobile data.

## Afterwards

Expressway recovery takes the car to a safe place off the expressway. From there you arrange your own tow, so check whether your insurance or motoring club includes one.

> Don't change a tyre or work under the bonnet beside fast traffic. Wait for the tow.
$markdown$),

('advice', 'How to compare repair quotes',
'The lowest price is only a bargain if it covers the same work. Five things to check.',
now() - interval '2 minutes', $markdown$
Two quotes for "brakes" can describe very different jobs. Before you choose, make sure that they cover the same work.

## Describe what you notice

Say what you hear, feel or smell, when it happens and when it began. Add a photo of any warning light or leak. "Grinding from the front when I brake, since Monday" gets a firmer price than "brake problem".

## Five things to check

1. **The work.** Front pads only, or pads and discs? One side or both?
2. **The parts.** Ask which grade the price is for.
3. **The warranty.** Ask how long it lasts, and whether it covers labour as well as parts.
4. **The time.** A day without your car has a cost too.
5. **The reviews.** Read the recent ones, and look for jobs like yours.

## Grades of parts

| Grade | What it means |
| --- | --- |
| Genuine | Sold under the car maker's name |
| OEM | Made by a supplier to the car maker, sold under its own name |
| Aftermarket | Made by another company; quality varies |
| Used | Taken from another vehicle |

## Ask before you accept

Use Chat on the quote to ask what could change once the car is on the lift, and ask the workshop to keep the old parts for you to see.

> A price on Pitkaki is the total, including any GST.
$markdown$),

('advice', 'A five-minute tyre check for wet roads',
'Tread and pressure decide how well you stop in a downpour. Check both once a month.',
now() - interval '3 minutes', $markdown$
Tread clears water from under the tyre. As it wears down, stopping on a wet road takes longer and the car skims on standing water sooner.

## Pressure

Check when the tyres are **cold**, before a drive or after a very short one. The right figure is on a label in the driver's door frame or fuel flap, and in the owner's manual. The figure on the tyre's sidewall is its maximum, not your target.

Check the spare as well, if you have one.

## Tread

Look for the small raised bars across the bottom of the main grooves. These wear indicators are **1.6 mm** high. When the tread is level with them, the tyre must be replaced. Grip in the wet fades well before that, so plan ahead.

## Damage

Have a workshop look at any of these:

- A bulge or cut in the sidewall
- Cracks in the rubber
- A nail or screw, even if the tyre still holds air
- One edge worn more than the other, which often points to wheel alignment

## Age

The last four digits of the DOT code on the sidewall give the week and year of manufacture: **2324** means week 23 of 2024. Rubber hardens with age, even on a car that is seldom driven.

> In heavy rain, slow down, switch on your headlights and leave a longer gap. Don't drive into floodwater.
$markdown$),

('news', 'The 1777 ambulance line has closed',
'The non-emergency ambulance number closed on 1 January 2027. For emergencies, 995 is unchanged.',
now() - interval '4 minutes', $markdown$
The non-emergency ambulance hotline, 1777, closed on **1 January 2027**. If it is saved in your phone or written on a card in your glovebox, remove it.

## In an emergency

Nothing changes. Call **995** for an emergency ambulance or a fire, and **999** for the police. After a road accident, call 995 if anyone is hurt.

Be ready to give:

- Where you are: the road, your direction and a landmark
- How many people are hurt, and whether they are awake and breathing
- A number to call you back on

Stay on the line until you are told to hang up.

## When it isn't an emergency

See a doctor at a clinic, or book directly with a private ambulance operator. The [Ministry of Health](https://www.moh.gov.sg) has current advice.
$markdown$),

('news', 'Diesel cars: what changed in 2025',
'New diesel cars can no longer be registered in Singapore. Those already on the road can stay.',
now() - interval '5 minutes', $markdown$
Singapore stopped registering new diesel cars and taxis on **1 January 2025**. It is one step in a longer plan: from 2030, all newly registered cars are to be cleaner-energy models, such as electric cars and hybrids.

## If you own a diesel car

The rule is about new registrations. A diesel car that was registered before that date can still be driven, serviced and sold.

## If your next car is a hybrid or electric

It will still need a workshop:

- **Tyres, brakes, suspension and air-con** wear as they do on any car.
- **A hybrid has an engine**, so it needs oil changes too.
- **High-voltage parts** need a technician trained for them. Choose "Hybrid and EV" when you post a problem.

Rules and taxes change, so check [OneMotoring](https://onemotoring.lta.gov.sg) before you buy or renew a COE.
$markdown$),

('news', 'On Pitkaki, extra work needs your approval',
'The final price can never be more than the quote plus the extras that you approved.',
now() - interval '6 minutes', $markdown$
Sometimes a workshop finds more once the car is on the lift. On Pitkaki, it has to ask you before that work goes on the bill.

## How it works

1. The workshop sends you the extra work, with its price, any added time and often a photo.
2. You **approve** or **decline** it on the job's page.
3. The agreed total changes only if you approve.

## An example

| Item | Price | Your answer |
| --- | --- | --- |
| Brake pads, as quoted | S$250 | Accepted |
| Brake fluid | S$80 | Approved |
| Wheel alignment | S$120 | Declined |

The agreed total is **S$330**. The workshop can record that price or less when you collect the car, never more.

> Not sure whether you need it? Ask in the job's chat whether it affects safety, and how long it can wait.
$markdown$),

('qa', 'Must I report a minor accident?',
'Yes. Tell your insurer within 24 hours or by the next working day, even with no damage.',
now() - interval '7 minutes', $markdown$
**Yes.** Report every accident to your insurer within 24 hours or by the next working day. That holds even if you see no damage and don't plan to claim, because the other driver may claim later.

## At the scene

1. Call **995** if anyone is hurt.
2. Exchange particulars with the other driver.
3. Take photos of the vehicles, their plates, the damage and the scene.
4. If you need a tow, use only your insurer's tow truck.

## Before any repair

Report to your insurer **before** the car is repaired, and ask whether your policy limits which workshops you may use.

## When the police need a report too

- Someone died or was seriously injured
- A pedestrian or cyclist was involved
- A foreign or government vehicle was involved
- It was a hit-and-run

> Choose your insurer in S.O.S. now, and its hotline is one tap away when you need it.
$markdown$),

('qa', 'What do I need to renew my road tax?',
'Insurance, any inspection and any fines must be settled 3 working days before you renew.',
now() - interval '8 minutes', $markdown$
Road tax runs for **6 or 12 months**, and you may not drive without it. Renewing is quick, provided that you are ready.

## Settle these first

Do these at least **3 working days** before you renew:

- **Insurance** that covers the whole of the new road tax period
- **Inspection**, if one is due for your vehicle
- **Fines** that are outstanding

## Then renew

You can check your expiry date and renew on LTA's [OneMotoring](https://onemotoring.lta.gov.sg) website. Renewing late costs a fee on top of the tax.

## Get a reminder

Save your road tax and insurance dates in My vehicles. Pitkaki reminds you 30 days, 7 days and 1 day before each one. The first reminder is the time to book an inspection and compare insurance.
$markdown$),

('qa', 'Can I keep driving with a warning light on?',
'Red means stop as soon as it is safe. Amber means get it checked soon.',
now() - interval '9 minutes', $markdown$
It depends on the colour. **Red** means stop as soon as it is safe. **Amber** means get it checked soon. Green and blue usually just show that something is switched on.

Symbols differ between makes, so your owner's manual has the last word.

## Stop and call for help

- **Oil pressure**, an oil can. Switch off the engine: running it without oil pressure can destroy it.
- **Temperature**, a red thermometer. Switch off and let it cool. Never open the coolant cap while it is hot.
- **Brakes**, a red exclamation mark in a circle. If it stays on with the parking brake released, don't drive.
- **Charging**, a battery. The car may stop when the battery runs down.

## Get it checked soon

- **Engine**, steady amber. If it *flashes*, slow down and stop: a misfire can damage the catalytic converter.
- **ABS.** The brakes still work, but the wheels can lock in a hard stop.
- **Tyre pressure.** Pull over somewhere safe and look at all four tyres.

> Add a photo of the light when you post a problem. It helps workshops to quote.
$markdown$);
