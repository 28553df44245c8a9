"""Usage: blender --background --python render_scene.py -- <job_directory>

Path-traces scene.json and scene.obj from job_directory, and writes each render pass beside them as
<name>.f32: linear RGBA floats with the top row first.
"""

import json
import sys
from pathlib import Path

import bpy
import numpy
from mathutils import Matrix

sys.dont_write_bytecode = True
sys.path.append(str(Path(__file__).parent))
from materials import create_material

FIRE_LIGHT_GROUP = "fire"
SOCKET_BY_PASS_NAME = {
    "combined": "Image",
    "fire": f"Combined_{FIRE_LIGHT_GROUP}",
    "albedo": "Denoising Albedo",
    "normal": "Denoising Normal",
}


def add_object(data, column_major_matrix):
    scene_object = bpy.data.objects.new(data.name, data)
    scene_object.matrix_world = Matrix(numpy.reshape(column_major_matrix, (4, 4)).T.tolist())
    bpy.context.scene.collection.objects.link(scene_object)
    return scene_object


def add_meshes(obj_path, materials):
    # These axes leave the coordinates unchanged, so y stays up as in three.js.
    bpy.ops.wm.obj_import(filepath=str(obj_path), forward_axis="Y", up_axis="Z")
    for name, description in materials.items():
        mesh_object = bpy.data.objects[name]
        mesh_object.data.materials.append(create_material(name, description))
        mesh_object.is_shadow_catcher = description["isShadowCatcher"]


def add_light(description):
    light = bpy.data.lights.new("light", "POINT" if description["isFire"] else "AREA")
    light.color = description["color"]
    light.energy = description["power"]
    light_object = add_object(light, description["matrix"])
    if description["isFire"]:
        light.shadow_soft_size = description["radius"]
        light_object.lightgroup = FIRE_LIGHT_GROUP
    else:
        light.shape = "RECTANGLE"
        light.size, light.size_y = description["size"]


def add_camera(description):
    camera = bpy.data.cameras.new("camera")
    camera.sensor_fit = "HORIZONTAL"
    camera.lens = description["focalLength"] * camera.sensor_width
    camera.shift_y = description["shiftY"]
    bpy.context.scene.camera = add_object(camera, description["matrix"])


def configure_renderer(scene, job):
    scene.render.engine = "CYCLES"
    scene.render.resolution_x, scene.render.resolution_y = job["width"], job["height"]
    scene.render.film_transparent = job["isTransparent"]
    scene.cycles.samples = job["sampleCount"]
    scene.cycles.use_adaptive_sampling = False
    scene.cycles.use_denoising = False
    scene.cycles.filter_width = 1.3
    scene.cycles.max_bounces = 4
    scene.cycles.diffuse_bounces = 2
    scene.cycles.sample_clamp_indirect = 4
    scene.cycles.caustics_reflective = False
    scene.world = bpy.data.worlds.new("ambient")
    scene.world.color = job["ambientColor"]
    bpy.context.view_layer.cycles.denoising_store_passes = True
    bpy.context.view_layer.lightgroups.add(name=FIRE_LIGHT_GROUP)


def render_passes(scene, job_directory):
    scene.use_nodes = True
    output = scene.node_tree.nodes.new("CompositorNodeOutputFile")
    output.base_path = str(job_directory)
    output.format.file_format = "OPEN_EXR"
    output.format.color_mode = "RGBA"
    output.format.exr_codec = "NONE"
    output.file_slots.clear()
    for name, socket in SOCKET_BY_PASS_NAME.items():
        scene.node_tree.links.new(scene.node_tree.nodes["Render Layers"].outputs[socket], output.file_slots.new(name))
    bpy.ops.render.render()
    for name in SOCKET_BY_PASS_NAME:
        read_image(job_directory / f"{name}0001.exr").tofile(job_directory / f"{name}.f32")


def read_image(file_path):
    image = bpy.data.images.load(str(file_path))
    pixels = numpy.empty(len(image.pixels), numpy.float32)
    image.pixels.foreach_get(pixels)
    return numpy.flipud(pixels.reshape(image.size[1], image.size[0], 4)).copy()


def render_job(job_directory):
    job = json.loads((job_directory / "scene.json").read_text())
    bpy.ops.wm.read_factory_settings(use_empty=True)
    configure_renderer(bpy.context.scene, job)
    add_meshes(job_directory / "scene.obj", job["materials"])
    add_camera(job["camera"])
    for light in job["lights"]:
        add_light(light)
    render_passes(bpy.context.scene, job_directory)


render_job(Path(sys.argv[-1]))
